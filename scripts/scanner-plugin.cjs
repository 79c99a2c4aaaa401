const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Many scanners present arrow keys, so each time that one wakes or sleeps Android reports a change
 * of `navigation`. Unless the activity claims that change it is restarted, with whatever was open.
 */
module.exports = function withScanners(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = new Set([...activity["android:configChanges"].split("|"), "navigation"]);
    activity["android:configChanges"] = [...changes].join("|");
    return mod;
  });
};
