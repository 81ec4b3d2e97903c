const LOW_STEPS = ['giveSugar', 'recheckGlucose', 'severeLow'];

/**
 * What each kind of alert shows. `steps` are keys of `alerts.steps`. Every alert has the emergency
 * button, which is filled if `isUrgent`.
 */
export const ALERT_CONTENT = {
  low: { tone: 'low', steps: LOW_STEPS, isUrgent: true, recheckKind: 'lowRecheck' },
  veryLow: {
    tone: 'veryLow',
    steps: LOW_STEPS,
    isUrgent: true,
    offersHelpline: true,
    recheckKind: 'lowRecheck',
  },
  high: { tone: 'veryHigh', steps: ['checkKetones', 'followHighPlan', 'ketoacidosisSigns'] },
  ketonesRaised: {
    tone: 'warning',
    steps: ['followSickDayPlan', 'recheckKetones', 'ketoacidosisSigns'],
    offersHelpline: true,
    recheckKind: 'ketoneRecheck',
  },
  ketonesHigh: {
    tone: 'veryHigh',
    steps: ['contactCareTeam', 'followSickDayPlan', 'ketoacidosisSigns'],
    offersHelpline: true,
  },
  ketonesVeryHigh: {
    tone: 'danger',
    steps: ['getEmergencyCare', 'whileWaiting'],
    isUrgent: true,
    offersHelpline: true,
  },
};

export const EMERGENCY_STEPS = ['severeLow', 'ketoacidosisSigns', 'getEmergencyCare'];
