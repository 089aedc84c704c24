import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications always asks for push, which reminders set on the phone do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPushEntitlement;
