import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logHandledError } from '../utils/logging';

export const haptics = {
  playLightImpact() {
    return impactAsync(ImpactFeedbackStyle.Light).catch(logHandledError);
  },
};
