import { newPartSchema, partPatchSchema, stockChangeSchema } from '@vanclerk/core';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { changeStock, createPart, deletePart, updatePart } from './actions';
import { barcodeRoutes } from './barcodes';
import { parts } from './model';

export const partFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, parts);
    routes.read();
    routes.create('parts.add', newPartSchema, createPart);
    routes.update('parts.write', partPatchSchema, updatePart);
    routes.action('stock', 'parts.write', stockChangeSchema, (context, part, { qty }) =>
      changeStock(context, part, qty),
    );
    routes.remove('parts.write', deletePart);
    await app.register(barcodeRoutes);
  },
};
