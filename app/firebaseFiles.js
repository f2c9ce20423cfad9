const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

/** Firebase's config file for each platform, where it exists. Crash reports are built in only there. */
module.exports = { android: ifPresent('google-services.json'), ios: ifPresent('GoogleService-Info.plist') };
