import type { Strings } from '../../keys';

export const history: Strings['history'] = {
  entry: 'Servis geçmişi PDF’i',
  about: 'Alıcı için, fişlerle birlikte',
};
