// Fails if a phone bundle in dist/ contains dev tooling, and prints each bundle's size.
const fs = require('node:fs');
const path = require('node:path');

const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|scripts)\/|node_modules\/(sql\.js|react-native-web|react-native-reanimated)\//;

function checkBundle(platform) {
  const directory = path.join(__dirname, '../dist/_expo/static/js', platform);
  const mapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(path.join(directory, mapName), 'utf8'));
  // This also proves that source paths have the form that the pattern expects.
  if (!sources.includes('/src/Root.js'))
    throw new Error(`The ${platform} source map lacks /src/Root.js`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  const { size } = fs.statSync(path.join(directory, path.basename(mapName, '.map')));
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB, no dev tooling`,
  );
}

['ios', 'android'].forEach(checkBundle);
