import type { CustomView } from '@core/contract/settings';

export const LAYOUTS: Record<CustomView['layout'], string> = {
  standard: 'Standard',
  oneLeft: 'Left hand',
  oneRight: 'Right hand',
};

export const NEIGHBORS: Record<CustomView['neighbors'], string> = {
  all: 'All',
  section: 'Section',
  nearest: 'Nearest',
  none: 'None',
};

export const LABEL_STYLES: Record<CustomView['labelStyle'], string> = {
  label: 'Label',
  symbol: 'Symbol',
  both: 'Both',
};

export function viewSummary({
  layout,
  neighbors,
  nearestN,
}: CustomView): string {
  const shown = {
    all: 'everybody',
    section: 'section only',
    nearest: `nearest ${nearestN}`,
    none: 'no neighbors',
  };
  return `${LAYOUTS[layout]} layout · ${shown[neighbors]}`;
}
