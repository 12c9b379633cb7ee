import assert from 'node:assert/strict'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { PROJECT_DIRECTORY, runExpoCli } from './expo-cli'

const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'plugins', 'assets/images']
const APPLICATION_ID = 'app.offboard.mobile'
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
]

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml'
const ANDROID_RESOURCES = 'android/app/src/main/res'
const EXTRACTION_RULES = `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`
const INFO_PLIST = 'ios/Offboard/Info.plist'
const IOS_IMAGES = 'ios/Offboard/Images.xcassets'

const PNG_COLOR_TYPE_OFFSET = 25
const PNG_COLOR_TYPE_RGB = 2

// `expo prebuild` replaces ios/ and android/ and edits package.json, so it runs on a copy.
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'offboard-prebuild-'))

function runPrebuild(): void {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(outputDirectory, inputPath), {
      recursive: true,
    })
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules')
  )
  runExpoCli(['prebuild', '--no-install'], outputDirectory)
}

function readOutputFile(filePath: string): Buffer {
  return readFileSync(path.join(outputDirectory, filePath))
}

/** Ignores whitespace between XML elements. */
function hasContent(filePath: string, pattern: string | RegExp): boolean {
  const content = readOutputFile(filePath).toString().replace(/>\s+</g, '><')
  return typeof pattern === 'string' ? content.includes(pattern) : pattern.test(content)
}

function assertContains(filePath: string, pattern: string | RegExp): void {
  assert(hasContent(filePath, pattern), `Expected ${filePath} to contain ${pattern}`)
}

function assertOmits(filePath: string, pattern: string | RegExp): void {
  assert(!hasContent(filePath, pattern), `Expected ${filePath} not to contain ${pattern}`)
}

function assertExists(filePath: string): void {
  assert(existsSync(path.join(outputDirectory, filePath)), `Expected ${filePath} to exist`)
}

function checkAndroidPermissions(): void {
  assertContains(RELEASE_MANIFEST, '"android.permission.INTERNET" tools:node="remove"')
  assertContains(MAIN_MANIFEST, '<uses-permission android:name="android.permission.INTERNET"/>')
  for (const permission of BLOCKED_PERMISSIONS) {
    assertContains(MAIN_MANIFEST, `"android.permission.${permission}" tools:node="remove"`)
  }
}

function checkAndroidStorage(): void {
  assertContains('android/gradle.properties', /^AsyncStorage_db_size_in_MB=64$/m)
  assertContains(MAIN_MANIFEST, 'android:allowBackup="false"')
  assertContains(MAIN_MANIFEST, 'android:dataExtractionRules="@xml/data_extraction_rules"')
  for (const section of ['cloud-backup', 'device-transfer']) {
    assertContains(
      EXTRACTION_RULES,
      new RegExp(`<${section}>.*<exclude domain="database" path="\\."/>.*</${section}>`)
    )
  }
}

function checkAndroidApplication(): void {
  assertContains('android/app/build.gradle', `applicationId '${APPLICATION_ID}'`)
  assertContains(MAIN_MANIFEST, 'android:scheme="offboard"')
  assertContains(MAIN_MANIFEST, 'android:screenOrientation="portrait"')
  assertContains(MAIN_MANIFEST, 'android:windowSoftInputMode="adjustResize"')
}

function checkAndroidAppearance(): void {
  assertContains(`${ANDROID_RESOURCES}/values/strings.xml`, /user_interface_style[^>]*>automatic</)
  assertContains(`${ANDROID_RESOURCES}/values/styles.xml`, '@color/colorAccent')
  assertContains(`${ANDROID_RESOURCES}/values/colors.xml`, 'name="colorAccent"')
  assertContains(`${ANDROID_RESOURCES}/values-night/colors.xml`, 'name="colorAccent"')
  assertContains(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`, '<monochrome')
  assertContains(MAIN_MANIFEST, '@color/notification_icon_color')
  assertExists(`${ANDROID_RESOURCES}/drawable-xxhdpi/notification_icon.png`)
  assertExists(`${ANDROID_RESOURCES}/drawable-xxhdpi/splashscreen_logo.png`)
  assertExists(`${ANDROID_RESOURCES}/drawable-night-xxhdpi/splashscreen_logo.png`)
}

function checkIosPrivacy(): void {
  assertOmits('ios/Offboard/Offboard.entitlements', 'aps-environment')
  assertOmits(INFO_PLIST, 'remote-notification')
  assertOmits(INFO_PLIST, '<key>RCTAsyncStorageExcludeFromBackup</key><false/>')
}

function checkIosApplication(): void {
  assertContains('ios/Offboard.xcodeproj/project.pbxproj', APPLICATION_ID)
  assertContains(INFO_PLIST, '<key>CFBundleURLSchemes</key><array><string>offboard</string>')
  assertContains(INFO_PLIST, '<key>UIApplicationSceneManifest</key>')
  assertOmits(INFO_PLIST, 'UIInterfaceOrientationLandscape')
}

function checkIosAppearance(): void {
  assertContains(INFO_PLIST, '<key>UIUserInterfaceStyle</key><string>Automatic</string>')
  assertExists(`${IOS_IMAGES}/SplashScreenLogo.imageset/image.png`)
  assertExists(`${IOS_IMAGES}/SplashScreenLogo.imageset/dark_image.png`)
  const iconPath = `${IOS_IMAGES}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`
  const colorType = readOutputFile(iconPath)[PNG_COLOR_TYPE_OFFSET]
  assert.equal(colorType, PNG_COLOR_TYPE_RGB, `Expected ${iconPath} to have no alpha channel`)
}

try {
  runPrebuild()
  checkAndroidPermissions()
  checkAndroidStorage()
  checkAndroidApplication()
  checkAndroidAppearance()
  checkIosPrivacy()
  checkIosApplication()
  checkIosAppearance()
  console.log('The generated iOS and Android projects have the expected configuration.')
} finally {
  rmSync(outputDirectory, { recursive: true })
}
