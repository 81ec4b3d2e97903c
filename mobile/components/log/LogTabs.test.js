import { screen } from '@testing-library/react-native';

import { LOG_VIEWS } from './LogTabs';
import { useDaySelection } from './useDaySelection';
import { LogSourceContext } from '../../store/logHooks';
import { buildEntry, buildProfile } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

// A tab's screen hosts the view, to give it the app's providers and navigation.
const mockRenderScreen = jest.fn();
jest.mock('../../screens/learn/LearnScreen', () => ({ LearnScreen: () => mockRenderScreen() }));

const OTHER_PROFILE = buildProfile({ unit: 'mgdL' });
const LOG_SOURCE = {
  listEntries: async (firstDay, lastDay) =>
    firstDay <= '2026-01-05' && lastDay >= '2026-01-05' ? [buildEntry({ glucoseMmol: 7 })] : [],
};

function OtherProfileView({ viewName }) {
  const LogView = LOG_VIEWS[viewName];
  return <LogView profile={OTHER_PROFILE} daySelection={useDaySelection(OTHER_PROFILE.id)} />;
}

test.each(['day', 'calendar', 'analysis'])(
  'the %s view shows a profile outside the session from a replaced log source',
  async (viewName) => {
    mockRenderScreen.mockReturnValue(
      <LogSourceContext value={LOG_SOURCE}>
        <OtherProfileView viewName={viewName} />
      </LogSourceContext>,
    );

    await renderApp({ screenName: 'Learn' });

    expect(await screen.findAllByText('126 mg/dL')).not.toHaveLength(0);
  },
);
