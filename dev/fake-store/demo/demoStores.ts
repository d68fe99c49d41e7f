/** The addresses and keys of the demo stores. This module has no imports, so a browser can load it. */
export const DEMO_STORES = {
  main: {
    storeName: 'Fern & Flax',
    baseUrl: 'https://fernandflax.example',
    connectionKey: 'tsk_demo_fernandflax_00000000000000007Qk2',
  },
  second: {
    storeName: 'Atelier Lumen',
    baseUrl: 'https://atelierlumen.example',
    connectionKey: 'tsk_demo_atelierlumen_000000000000000Lm84',
  },
  empty: {
    storeName: 'Juniper Goods',
    baseUrl: 'https://junipergoods.example',
    connectionKey: 'tsk_demo_junipergoods_000000000000000Jg51',
  },
  awkward: {
    storeName: 'The Honourable Company of Extraordinarily Fine Household Goods & Curiosities',
    baseUrl: 'https://the-honourable-company-of-household-goods.example',
    connectionKey: 'tsk_demo_honourablecompany_0000000000Hc93',
  },
};
