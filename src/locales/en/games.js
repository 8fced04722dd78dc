export default {
  games: {
    missed: {
      chosen: 'Not that one. The answer is',
      judged: 'Not quite. The answer is',
      timeUp: 'Time ran out. The answer is',
    },
    quickPick: {
      ask: 'Is this the answer?',
      right: 'Right',
      wrong: 'Wrong',
      timeLeft: 'Time left',
      keys: '← wrong · → right · Enter moves on · S reads',
    },
    millionaire: {
      ladder: 'Ladder: question {{rung}} of {{rungs}}, for {{points}} points',
      stake: 'Question {{rung}} for {{points}} points',
      fiftyFifty: '50/50',
      skip: 'Skip',
      keys: '1–4 choose · F is 50/50 · K skips · S reads',
    },
    arcade: {
      letters: 'ABCD',
      entry: '{{letter}}: {{text}}',
      lives_one: '{{count}} life left',
      lives_other: '{{count}} lives left',
      pause: 'Pause',
      paused: 'Paused',
      resume: 'Resume',
    },
    invaders: {
      shoot: 'Shoot {{letter}}',
      crashed: 'They landed. The answer is',
      touch: 'Tap a target to shoot',
      keys: '← → aim · Space shoots',
    },
    flappy: {
      flap: 'Flap',
      crashed: 'You hit the wall. The answer is',
      ready: 'Read, then flap to start',
      touch: 'Tap the sky to flap',
      keys: 'Space or ↑ flaps',
    },
  },
};
