const writeAndroidFile = require('./writeAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** The release manifest outranks the main and library manifests. Debug builds still reach Metro. */
module.exports = function withoutReleaseInternet(config) {
  return writeAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
};
