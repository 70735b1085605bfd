import { useNavigation } from '@react-navigation/native';

import type { Navigation } from '@/types/navigation';

/** Navigation that knows the app's routes. */
export const useGo = () => useNavigation<Navigation>();
