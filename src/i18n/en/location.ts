export const location = {
  notice: {
    title: 'Location sharing is on',
    body: 'Who can find you: {{names}}',
  },
} as const;
