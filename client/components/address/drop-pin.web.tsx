/** A browser has no map to drop a pin on. */
export const DropPin = () => null;
