const { withDangerousMod } = require('expo/config-plugins');

const HTTPS_ORIGIN = /^https:\/\/[^\s/?#]+\/*$/i;

/** Release builds on iOS and Android block cleartext HTTP, so an `http:` URL would never connect. */
function validateServerUrl(config) {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (HTTPS_ORIGIN.test(serverUrl)) return config;
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must be an HTTPS origin such as https://crm.example.com, got "${serverUrl}". Set it in mobile/.env.`,
  );
}

/** Validates EXPO_PUBLIC_SERVER_URL during prebuild. `expo export` runs no mods, so it needs no URL. */
module.exports = function withServerUrlValidation(config) {
  config = withDangerousMod(config, ['ios', validateServerUrl]);
  return withDangerousMod(config, ['android', validateServerUrl]);
};
