/** Runs inside the preview, against its `Device`. test/e2e/contracts.spec.ts bundles this file. */
import { runContractTest } from './contract';

/** Resolves to a map from each test's title to its error message, or to null if it passed. */
export async function runContract(fileName) {
  const { phone, renderView, sendTcpRequest } = globalThis;
  const { default: contract } = await import(`./${fileName}.contract.ts`);
  const errors = {};
  for (const [title, test] of Object.entries(contract.tests)) {
    const initialState = phone.state.getState();
    errors[`${contract.name}: ${title}`] = await runContractTest(test, phone.device, {
      advanceTime: async (milliseconds) => phone.advance(milliseconds),
      promptTester: async (_instruction, simulate) => simulate?.(phone),
      renderView: (View, props) => renderView(View, { ...props, key: title }),
      sendTcpRequest,
      hasBackButton: true,
      logMessage() {},
    }).then(() => null, String);
    renderView(null);
    // Elapsed time is monotonic, so it is the one field that is not restored.
    phone.state.setState({ ...initialState, passed: phone.state.getState().passed });
  }
  return errors;
}
