import { createFormat, type Format } from '@roundbrush/core/text/format';
import { device } from '@/services/device';
import { useProfileIfAny } from './use-records';

export { device };

const formats = new Map<string, Format>();

export function formatFor(timeZone: string, currency: string) {
  const key = `${timeZone} ${currency}`;
  if (!formats.has(key)) {
    const { locale, uses24Hours } = device;
    formats.set(key, createFormat({ locale, uses24Hours, timeZone, currency }));
  }
  return formats.get(key)!;
}

/** Formats in the phone's locale, and the business's zone and currency. */
export function useFormat() {
  // Setup shows clock times and weekdays before there is a profile.
  const profile = useProfileIfAny();
  return formatFor(profile?.timeZone ?? 'UTC', profile?.currency ?? 'EUR');
}
