/* global jest */
// expo-sharing and expo-image-manipulator, as their Swift and Kotlin behave.
const { Directory, File, Paths } = require("expo-file-system")
const { Linking, Platform } = require("react-native")

/** Where iOS's extension puts files. Android lends them for as long as the intent lasts. */
const lent = new Directory(Paths.cache, "lent")
let latest = []

exports.sharing = {
  getSharedPayloads: () => latest,
  clearSharedPayloads: () => {
    latest = []
    if (lent.exists) lent.delete()
  },
  shareAsync: jest.fn(),
}

/** A share replaces the one before, and opens the app by a link. */
exports.shareIn = (payload) => {
  latest = [payload]
  for (const [, listener] of Linking.addEventListener.mock.calls) {
    listener({ url: "chat-orders://expo-sharing" })
  }
}

exports.text = (value) => ({ value, shareType: "text", mimeType: "text/plain" })

exports.picture = (content) => {
  const kind = Platform.OS === "ios" ? "heic" : "png"
  const file = new File(lent, `slip.${kind}`)
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
  return { value: file.uri, shareType: "image", mimeType: `image/${kind}` }
}

let saved = 0

/** It reads its source only when asked to render, and saves to the cache. */
exports.manipulator = {
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: () => undefined,
      renderAsync: async () => {
        const content = await new File(uri).text()
        const saveAsync = async ({ format }) => {
          const copy = new File(Paths.cache, `${++saved}.${format}`)
          copy.create()
          copy.write(`${format} of ${content}`)
          return { uri: copy.uri }
        }
        return { width: 1290, height: 2796, saveAsync }
      },
    }),
  },
}
