export const STATUS_APPEARANCE = {
  requested: { icon: 'paper-plane', tone: 'exercise' },
  confirmed: { icon: 'wallet', tone: 'warning' },
  paid: { icon: 'checkmark-circle', tone: 'primary' },
  shipped: { icon: 'cube', tone: 'insulin' },
  completed: { icon: 'checkmark-done', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
};
