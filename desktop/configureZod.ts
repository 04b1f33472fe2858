import { config } from 'zod';

// zod compiles its schemas with `new Function`, which the page's Content-Security-Policy forbids.
config({ jitless: true });
