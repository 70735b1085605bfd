import type { Member, Role } from '@core/contract/members';

export const ROLES: Record<Role, { title: string; detail: string }> = {
  student: { title: 'Student', detail: 'Sees their own spot' },
  leader: { title: 'Student leader', detail: 'Also looks up any performer' },
  staff: { title: 'Staff', detail: 'Also adds, edits and deletes drill' },
  director: { title: 'Director', detail: 'Also manages members' },
  pending: { title: 'Waiting', detail: 'Sees nothing yet' },
};

/** "Student · T3" */
export function standingText({ role, performerLabel }: Member): string {
  const spot = performerLabel ?? (role === 'student' ? 'no spot linked' : null);
  return spot ? `${ROLES[role].title} · ${spot}` : ROLES[role].title;
}
