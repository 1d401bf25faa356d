// The Xcode and Gradle projects that `expo prebuild` writes from app.json.
import { execSync } from "node:child_process"
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from "node:fs"
import { join } from "node:path"

const APP = join(__dirname, "..")

/** iOS ends an app that calls these without the text, and the App Store refuses it. */
const TEXT_FOR_CALL = {
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSFaceIDUsageDescription: /LAContext/,
  NSMicrophoneUsageDescription: /AVAudioRecorder|requestRecordPermission/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSBluetoothAlwaysUsageDescription: /CBCentralManager/,
  NSCalendarsFullAccessUsageDescription: /EKEventStore/,
  NSContactsUsageDescription: /CNContactStore/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
}

let project
const read = (path) => readFileSync(join(project, path), "utf8")
const plist = () => read("ios/ChatOrders/Info.plist")
const npx = (command, cwd) =>
  execSync(`npx ${command}`, {
    cwd,
    stdio: "pipe",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  })

// In a copy, since prebuild also rewrites package.json.
beforeAll(() => {
  mkdirSync(join(APP, ".expo"), { recursive: true })
  project = mkdtempSync(join(APP, ".expo", "prebuild-"))
  for (const name of ["app.json", "app.config.js", "package.json", "assets"]) {
    cpSync(join(APP, name), join(project, name), { recursive: true })
  }
  npx(`expo prebuild "${project}" --no-install`, APP)
})

afterAll(() => rmSync(project, { recursive: true }))

function linkedSource() {
  const listed = (command) =>
    JSON.parse(npx(`expo-modules-autolinking ${command} --json`, APP))
  const folders = [
    ...listed("resolve --platform apple").modules.flatMap(({ pods }) =>
      pods.map((pod) => pod.podspecDir),
    ),
    ...Object.values(
      listed("react-native-config --platform ios").dependencies,
    ).map(({ root }) => root),
  ]
  return folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((file) => /\.(swift|mm?)$/.test(file))
        .map((file) => readFileSync(join(folder, file), "utf8")),
    )
    .join()
}

test("the iOS app starts through a scene, as a build by Xcode 27 must", () => {
  expect(plist()).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName/,
  )
})

test("iOS has our own text for every permission that a linked module can ask for", () => {
  const source = linkedSource()
  const needed = Object.keys(TEXT_FOR_CALL).filter((key) =>
    TEXT_FOR_CALL[key].test(source),
  )
  // The share sheet's "Save Image" asks on the app's behalf.
  needed.push("NSPhotoLibraryAddUsageDescription")
  const texts = [
    ...plist().matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.+)</g),
  ]
  expect(texts.map(([, key]) => key).sort()).toEqual(needed.sort())
  for (const [, , text] of texts) expect(text).not.toContain("PRODUCT_NAME")
})

test("the app asks for no background audio, and on Android for no camera or microphone", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml")
  expect(plist()).not.toContain("UIBackgroundModes")
  expect(manifest).not.toContain("FOREGROUND_SERVICE")
  for (const name of ["CAMERA", "RECORD_AUDIO"]) {
    expect(manifest).toContain(`permission.${name}" tools:node="remove"`)
  }
})

test("iOS has a share extension for text and pictures, in the app's group", () => {
  const extension = (file) => read(`ios/expo-sharing-extension/${file}`)
  expect(read("ios/ChatOrders.xcodeproj/project.pbxproj")).toContain(
    "expo-sharing-extension.appex",
  )
  for (const setting of [
    /com\.apple\.share-services/,
    /SupportsText<\/key>\s*<true/,
    /SupportsImageWithMaxCount<\/key>\s*<integer>10/,
    /MainTargetUrlScheme<\/key>\s*<string>chat-orders/,
  ]) {
    expect(extension("Info.plist")).toMatch(setting)
  }
  for (const file of [
    plist(),
    read("ios/ChatOrders/ChatOrders.entitlements"),
    extension("expo-sharing-extension.entitlements"),
  ]) {
    expect(file).toContain("group.app.chatorders.staff")
  }
})

test("Android's one activity takes shared text and pictures", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml")
  const typesFor = (action) =>
    manifest
      .match(new RegExp(`action\\.${action}"[^]*?</intent-filter>`))[0]
      .match(/(?<=mimeType=")[^"]+/g)
  expect(typesFor("SEND")).toEqual(["text/plain", "image/*"])
  expect(typesFor("SEND_MULTIPLE")).toEqual(["image/*"])
  expect(manifest).toContain('android:launchMode="singleTask"')
})

test("both stay light when the phone is dark", () => {
  expect(plist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light/)
  expect(read("android/app/src/main/res/values/strings.xml")).toMatch(
    /"expo_system_ui_user_interface_style"[^>]*>light</,
  )
})
