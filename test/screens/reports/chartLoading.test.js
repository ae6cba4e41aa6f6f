import { buildAppData } from '../../builders';
import { openTab } from '../support/actions';
import { renderApp } from '../support/renderApp';

const mockOnEvaluate = jest.fn();

jest.mock('victory-native', () => {
  mockOnEvaluate();
  return jest.requireActual('victory-native');
});

test('evaluates the chart library only when Reports opens', async () => {
  await renderApp({ appData: buildAppData({ treatments: [{}] }) });
  await openTab('Settings');
  expect(mockOnEvaluate).not.toHaveBeenCalled();

  await openTab('Reports');

  expect(mockOnEvaluate).toHaveBeenCalledTimes(1);
});
