import { config } from 'zod';
import './install.web';

// Before any schema is made. zod would try `new Function`, which the content policy forbids.
config({ jitless: true });
