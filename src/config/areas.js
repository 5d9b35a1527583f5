import { TONES } from '../theme/colors';

/** The tabs, in order. `icon` is an Ionicons name that also has an "-outline" variant. */
export const AREAS = {
  home: { routeName: 'index', title: 'Home', icon: 'home', tone: TONES.brand },
  meetings: { routeName: 'meetings', title: 'Meetings', icon: 'people', tone: TONES.meetings },
  services: { routeName: 'services', title: 'Services', icon: 'time', tone: TONES.services },
  goals: { routeName: 'goals', title: 'Goals', icon: 'flag', tone: TONES.goals },
  supports: { routeName: 'supports', title: 'Supports', icon: 'heart', tone: TONES.supports },
  followUps: {
    routeName: 'follow-ups',
    title: 'Follow-ups',
    icon: 'checkbox',
    tone: TONES.followUps,
  },
  more: {
    routeName: 'more',
    title: 'More',
    icon: 'ellipsis-horizontal-circle',
    tone: TONES.neutral,
  },
};
