import type { Status } from '@dispatch/domain';
import type { MapPin } from './types';

// Pictures, because Android draws a grey `pinColor` as red and clips markers made of views.
export const PIN_IMAGES: Record<MapPin['kind'], Record<Status, number>> = {
  customer: {
    unassigned: require('../../../assets/pins/customer-unassigned.png'),
    assigned: require('../../../assets/pins/customer-assigned.png'),
    accepted: require('../../../assets/pins/customer-accepted.png'),
    en_route: require('../../../assets/pins/customer-en-route.png'),
    on_site: require('../../../assets/pins/customer-on-site.png'),
    completed: require('../../../assets/pins/customer-completed.png'),
    cancelled: require('../../../assets/pins/customer-cancelled.png'),
  },
  technician: {
    unassigned: require('../../../assets/pins/technician-unassigned.png'),
    assigned: require('../../../assets/pins/technician-assigned.png'),
    accepted: require('../../../assets/pins/technician-accepted.png'),
    en_route: require('../../../assets/pins/technician-en-route.png'),
    on_site: require('../../../assets/pins/technician-on-site.png'),
    completed: require('../../../assets/pins/technician-completed.png'),
    cancelled: require('../../../assets/pins/technician-cancelled.png'),
  },
};
