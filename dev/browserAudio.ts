/** The autoplay policy refuses `play()`, or `pause()` arrives before playback has begun. */
const EXPECTED_ERROR_NAMES = ['NotAllowedError', 'AbortError'];

/**
 * expo-audio drops the promise of `HTMLMediaElement.play`, so a run that resumes after a reload,
 * before any user gesture, would raise an unhandled rejection and the error overlay.
 */
export function ignoreBlockedAudio(): void {
  const prototype: { play: () => Promise<void> } = HTMLMediaElement.prototype;
  const { play } = prototype;
  prototype.play = function playUnlessBlocked() {
    return play.call(this).catch((error: DOMException) => {
      if (!EXPECTED_ERROR_NAMES.includes(error.name)) throw error;
    });
  };
}
