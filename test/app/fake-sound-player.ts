export function createFakeSoundPlayer() {
  const player = {
    currentSound: null,
    loopSound(soundName) {
      player.currentSound = soundName;
      return () => {
        player.currentSound = null;
      };
    },
  };
  return player;
}
