/** What may have changed in a shop. Devices refetch what they show of it. */
export type LiveTopic = "orders" | "products" | "customers" | "settings"

/** socket.io events from the server. A client connects with `auth: {token}`. */
export type LiveEvents = { changed: (topics: LiveTopic[]) => void }
