export default {
  courses: {
    search: 'Search courses',
    offline: 'Courses need a connection',
    cached: 'You are offline. This is the list from your last visit.',
    noMatch: 'No course has that in its title.',
    none: 'No courses have been published yet.',
    facts_one: '{{subject}} · {{count, number}} item',
    facts_other: '{{subject}} · {{count, number}} items',
    added: 'Added',
    preview: 'Preview',
    add: 'Add to my library',
    open: 'Study this course',
  },
  leaderboards: {
    needsAccount: 'Sign in to see how you rank on each course.',
    course: 'Course',
    mode: 'Mode',
    period: 'Period',
    periods: { week: 'Weekly', all: 'All-time' },
    you: '{{displayName}} (you)',
    empty:
      'No scores yet. Finish a session of {{count}} questions or more on this course to be the first.',
    rank: 'Your rank this week: {{rank, number}}',
    pending: 'Your rank is pending. It appears once your score reaches the server.',
    tooShort: 'A session needs {{count}} answers to count for the leaderboard.',
  },
};
