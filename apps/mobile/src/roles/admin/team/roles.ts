import type { Role } from '@dispatch/domain';

export const ROLE_LABELS: Record<Role, string> = { technician: 'Technician', admin: 'Admin' };
