import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

type StatusListener = (status: Partial<AudioStatus>) => void;

/** The parts of expo-audio that the app uses, with the behaviour of its native source. */
export function createExpoAudioMock() {
  const players = new Map<string, ReturnType<typeof createPlayer>>();
  const session = { isActive: true, isInterrupted: false };

  function createPlayer(options: object) {
    let listener: StatusListener | undefined;
    const player = {
      options,
      loop: false,
      playing: false,
      get paused(): boolean {
        return !player.playing;
      },
      isAtEnd: false,
      /** The calls of `play` that were heard. */
      startCount: 0,
      addListener: (_: string, nextListener: StatusListener) => void (listener = nextListener),
      emitStatus: (status: Partial<AudioStatus> = {}) =>
        listener?.({ playing: player.playing, ...status }),
      play: jest.fn(() => {
        if (session.isInterrupted) throw new Error('the audio session could not be activated');
        // iOS activates the session by itself. Android ignores the call, and neither rewinds.
        if (Platform.OS === 'ios') session.isActive = true;
        if (!session.isActive || player.isAtEnd) return;
        player.startCount += 1;
        player.setPlaying(true);
      }),
      pause: () => player.setPlaying(false),
      setPlaying(isPlaying: boolean) {
        if (isPlaying === player.playing) return;
        player.playing = isPlaying;
        player.emitStatus();
      },
      async seekTo(seconds: number) {
        await Promise.resolve();
        player.isAtEnd &&= seconds > 0;
        player.emitStatus();
      },
      playToEnd() {
        player.playing = false;
        player.isAtEnd = true;
        player.emitStatus({ didJustFinish: true });
      },
      setActiveForLockScreen: jest.fn(),
      updateLockScreenMetadata: jest.fn(),
    };
    return player;
  }

  return {
    session,
    getPlayer(source: string) {
      const player = players.get(source);
      if (!player) throw new Error(`no player was created for source ${source}`);
      return player;
    },
    createAudioPlayer(source: string, options: object) {
      const player = createPlayer(options);
      players.set(source, player);
      return player;
    },
    setAudioModeAsync: jest.fn(() => Promise.resolve()),
    async setIsAudioActiveAsync(isActive: boolean) {
      await Promise.resolve();
      session.isActive = isActive;
      if (!isActive) players.forEach((player) => player.pause());
    },
  };
}
