import {carelessAdvice} from '../vendors/carelessAdvice';
import {type ModelStandIn, startModelStandIn} from '../vendors/modelStandIn';
import {checkAi, expectAnswer, openBuilder, press, WEAK_CARD} from './support/aiChecks';
import {expect, test as base} from './support/fixtures';
import {checkScreen} from './support/looks';
import {startProduct} from './support/product';

const test = base.extend<object, {model: ModelStandIn}>({
  model: [
    async ({}, provide) => {
      const model = await startModelStandIn();
      await provide(Object.assign(model, {answer: carelessAdvice(WEAK_CARD)}));
      await model.close();
    },
    {scope: 'worker'},
  ],
  product: [
    async ({model}, provide) => {
      const product = await startProduct(model.env);
      await provide(product);
      product.app.server.closeAllConnections();
      await product.app.close();
    },
    {scope: 'worker', timeout: 180_000},
  ],
});

const CREDIT = /5 of the model's suggestions failed the checks/;

checkAi(test, 'careless model', CREDIT);

test('a failed job is not counted and offers a retry', async ({page, model}) => {
  model.faults = ['prose', 'cutOff'];
  await openBuilder(page);
  await press(page, 'Build deck');
  await expectAnswer(page, /cut off or malformed/);
  await expect(page.getByText('3 of 3 requests left today')).toBeVisible();
  await checkScreen(page, 'ai-failed');
  await press(page, 'Try again');
  await expectAnswer(page, CREDIT);
});
