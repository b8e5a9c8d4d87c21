import type { Role } from '@dispatch/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { loadPart } from '@/platform/load-part';

const LOADERS: Record<Role, () => Promise<ReactElement>> = {
  admin: () => import('./admin/admin-app').then(({ AdminApp }) => <AdminApp />),
  technician: () =>
    import('./technician/technician-app').then(({ TechnicianApp }) => <TechnicianApp />),
};

/** A browser downloads only this role's screens. `lazy` would hold them back for 300 ms. */
export function RoleApp({ role }: { role: Role }): ReactElement | null {
  const [loaded, setLoaded] = useState<{ role: Role; screens: ReactElement }>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    loadPart(LOADERS[role]()).then((screens) => setLoaded({ role, screens }), showBoundary);
  }, [role, showBoundary]);
  return loaded?.role === role ? loaded.screens : null;
}
