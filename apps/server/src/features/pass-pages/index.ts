import { z } from 'zod';
import type { Feature } from '../../feature';
import { getPageLanguage, pageQuerystringSchema, sendPage } from '../../http/page';
import { PASS_PAGE_PATH } from '../qr-codes/tokens';
import { renderPassPage } from './page';
import { findDisplayedPass } from './service';

export const passPagesFeature: Feature = {
  registerPages(http, context) {
    http.get(
      `${PASS_PAGE_PATH}/:token`,
      {
        config: { access: 'public' },
        schema: {
          hide: true,
          params: z.object({ token: z.string() }),
          querystring: pageQuerystringSchema,
        },
      },
      async (request, reply) => {
        const pass = await findDisplayedPass(context, request.params.token);
        return sendPage(
          reply.status(pass === 'notFound' ? 404 : 200),
          renderPassPage(pass, getPageLanguage(request)),
        );
      },
    );
  },
};
