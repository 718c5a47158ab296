import dotenv from 'dotenv';
import { readConfiguration } from './configuration.js';
import { runUntilSignal } from './runUntilSignal.js';
import { startRelay } from './startRelay.js';

dotenv.config({ quiet: true });

await runUntilSignal(() => startRelay(readConfiguration(process.env)));
