// The invoice page's script. The page does its whole job without it.
import { startCopyButtons } from "./copy"
import { reveal } from "./dom"
import { startCompletingPlaces } from "./places"
import { startSending } from "./send"
import { startSlipPreview } from "./slip"
import { startWatching } from "./watch"

reveal("[data-copy]")
startCopyButtons()
startSlipPreview()
startCompletingPlaces()
startSending()
startWatching()
