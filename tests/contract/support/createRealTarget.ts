import {
  clearMail,
  createKey,
  createStoreUrl,
  listMail,
  requestAsAdministrator,
  revokeKey,
  setOptions,
  type TestKey,
} from '../../store/support/testStore';
import type { ContractSettings, ContractTarget } from './contractTarget';

/** WordPress stores a fixed offset in hours, with an empty time zone name. */
function createTimeZoneOptions(timeZone: string) {
  const [, sign, hours, minutes] = /^([+-])(\d\d):(\d\d)$/.exec(timeZone) ?? [];
  if (!sign) return { timezone_string: timeZone };
  const offsetHours = Number(hours) + Number(minutes) / 60;
  return { timezone_string: '', gmt_offset: sign === '-' ? -offsetHours : offsetHours };
}

function createOptions({ timeZone, currency }: ContractSettings) {
  return {
    ...(timeZone && createTimeZoneOptions(timeZone)),
    ...(currency && {
      woocommerce_currency: currency.code,
      woocommerce_price_num_decimals: currency.decimals,
    }),
  };
}

/** Returns the previous switches. */
function postSimulations(switches: object) {
  return requestAsAdministrator<object>('POST', '/tillside-test/v1/simulations', switches);
}

/** Every request first checks for the capture plugin, so a live shop is never written to. */
export function createRealTarget(): ContractTarget {
  let testKey: TestKey | undefined;

  return {
    async start() {
      testKey = await createKey();
      return { baseUrl: createStoreUrl(''), connectionKey: testKey.key };
    },
    async stop() {
      if (testKey) await revokeKey(testKey.id);
    },
    listMail,
    clearMail,
    async applySettings(settings) {
      const previousOptions = await setOptions(createOptions(settings));
      const previousSwitches = await postSimulations({
        customStatus: settings.hasCustomOrderStatus,
      });
      return async () => {
        await setOptions(previousOptions);
        await postSimulations(previousSwitches);
      };
    },
  };
}
