import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from "expo-audio"
import chime from "@/assets/chime.wav"

let player: AudioPlayer | undefined

/** It heeds the phone's silent switch, and leaves music playing. */
export async function playChime(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: false,
    interruptionMode: "mixWithOthers",
  })
  player ??= createAudioPlayer(chime)
  // A player stays at the end of what it has played.
  await player.seekTo(0)
  player.play()
}
