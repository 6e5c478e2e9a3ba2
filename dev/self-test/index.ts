/** Entry point of the self-test, which runs every contract against the phone's adapters. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phone } from '../../src/phone';
import type { Contract } from '../../test/contracts/contract';
import { SelfTest } from './SelfTest';
import { sendTcpRequest } from './tcp-client';

/** Metro implements `require.context`. */
declare const require: {
  context(
    directory: string,
    recursive: boolean,
    filter: RegExp,
  ): { keys(): string[]; (key: string): { default: Contract } };
};

const requireContract = require.context('../../test/contracts', false, /\.contract\.ts$/);
const contracts = requireContract.keys().map((key) => requireContract(key).default);

registerRootComponent(() => createElement(SelfTest, { device: phone, contracts, sendTcpRequest }));
