import { buildAppData } from '../builders';
import { renderApp } from './support/renderApp';

const mockEvaluatedNames = [];

jest.mock('encoding-japanese', () => mockEvaluatedNames.push('encoding-japanese'));
jest.mock('papaparse', () => mockEvaluatedNames.push('papaparse'));
jest.mock('react-native-draggable-flatlist', () => mockEvaluatedNames.push('draggable-flatlist'));

test('start-up evaluates no library that only exports or the menu editor need', async () => {
  await renderApp({ appData: buildAppData({ treatments: [{}] }) });

  expect(mockEvaluatedNames).toEqual([]);
});
