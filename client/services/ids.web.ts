import { v4 } from 'uuid';

// Browsers withhold crypto.randomUUID from pages served over plain HTTP.
export const newId = () => v4();
