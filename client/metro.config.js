const { existsSync } = require('node:fs');
const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, which keeps start-up short.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Browser tests name a folder whose files replace services of the same name.
const standIns = process.env.DEVICE_STAND_INS;
if (standIns) {
  config.watchFolders.push(standIns);
  config.resolver.resolveRequest = (context, name, platform) => {
    const service = /^@\/services\/([\w-]+)$/.exec(name)?.[1];
    const filePath = service && resolve(standIns, `${service}.ts`);
    return filePath && existsSync(filePath)
      ? { type: 'sourceFile', filePath }
      : context.resolveRequest(context, name, platform);
  };
}

module.exports = config;
