import type {
  Dismissal,
  Matches,
  WebsiteStatus,
} from "@chat-orders/common/schemas/website"
import { api } from "./client"

export const websiteApi = {
  status: (): Promise<WebsiteStatus> => api.get("/website"),
  match: (matches: Matches): Promise<void> =>
    api.post("/website/matches", matches),
  dismiss: (dismissal: Partial<Dismissal>): Promise<void> =>
    api.post("/website/dismissals", dismissal),
  unlink: (): Promise<void> => api.delete("/website"),
}
