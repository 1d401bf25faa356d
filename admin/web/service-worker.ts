/// <reference lib="webworker" />
// Serves the app's own files, and takes in what is shared. Every other request,
// such as an API call, a slip or an invoice, goes to the network and is not kept.
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching"
import { NavigationRoute, registerRoute } from "workbox-routing"
import { INBOX, nameForShared } from "../lib/shared-item"

declare const self: ServiceWorkerGlobalScope

// An open page has its one script already, so a new release can take over at once.
self.addEventListener("install", () => void self.skipWaiting())
self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim()),
)

precacheAndRoute(self.__WB_MANIFEST)
registerRoute(new NavigationRoute(createHandlerBoundToURL("index.html")))

/** The manifest's share target. What is shared never leaves the device from here. */
async function takeShared({
  request,
}: {
  request: Request
}): Promise<Response> {
  const [form, inbox] = [await request.formData(), await caches.open(INBOX)]
  // A form ends its lines with CRLF.
  const text = form.getAll("text").join("\n").replaceAll("\r\n", "\n")
  const parts: unknown[] = form.getAll("picture")
  const pictures = parts.filter(
    (part): part is File => part instanceof File && part.size > 0,
  )
  for (const part of text.trim() ? [text, ...pictures] : pictures) {
    const name = nameForShared(part === text ? "text" : "picture")
    await inbox.put(name, new Response(part))
  }
  return Response.redirect(self.registration.scope, 303)
}

registerRoute("/app/share", takeShared, "POST")
