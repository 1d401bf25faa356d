import { vi } from "vitest"
import "./quick-passwords"

// Test files share a process, so that libraries load and warm up once. Our own
// modules load anew for each file, with empty caches and rate limits.
vi.resetModules()
vi.restoreAllMocks()
vi.useRealTimers()
