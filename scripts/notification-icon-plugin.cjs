const { cp } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Gives notifee its status bar icon. Android would draw the launcher's as a blank disc. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, "assets/notification-icon.png"),
        path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/notification_icon.png"),
      );
      return mod;
    },
  ]);
};
