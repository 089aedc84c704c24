import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const FORGET_OLD_SHARE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    val isShare = intent.action == android.content.Intent.ACTION_SEND ||
      intent.action == android.content.Intent.ACTION_SEND_MULTIPLE
    if (isShare && (isFromRecents || savedInstanceState != null)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/** Android restores an activity with the intent that first started it, which would share again. */
const withoutRepeatedShares: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-repeated-shares',
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_SHARE,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withoutRepeatedShares;
