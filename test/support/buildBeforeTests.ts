import { buildDevPhone } from './webBuild';

export default async function buildBeforeTests() {
  process.env.GLOVEKEEP_WEB_BUILD = await buildDevPhone();
}
