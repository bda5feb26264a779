import type {PerformerInput} from '@/services/PerformerService/performerInputSchema';
import {PERFORMER_COLORS} from '@/utils/theme/performerColors';

// Every name and group is invented.
const FREQUENT_PERFORMERS: PerformerInput[] = [
  {name: 'Mika', group: 'Lumière', color: '#FF6FA5', archived: false},
  {name: 'Rin', group: 'Lumière', color: '#3FA9F5', archived: false},
  {name: 'ゆい', group: '星屑パレード', color: '#FFC53D', archived: false},
  {name: 'Sora', group: 'Nocturne', color: '#FFFFFF', archived: false},
  {name: 'Hana', group: '星屑パレード', color: '#35C48B', archived: false},
  {name: 'Noa', group: 'Nocturne', color: '#9B6BF2', archived: false},
  {name: 'Kurumi', group: 'Nocturne', color: '#26232A', archived: false},
  {name: 'Emi', group: 'Lumière', color: '#FF8A3D', archived: true},
];

const OTHER_GROUPS = {
  'Soda Planet': ['Aoi', 'Momo', 'Luna', 'Kiki', 'Nagi', 'Riko', 'Tsumugi'],
  ひだまり通信: ['あかり', 'ひなた', 'こはる', 'すず', 'まお', 'のどか', 'ちひろ'],
  'Velvet Hour': ['Rei', 'Shion', 'Maya', 'Kaede', 'Anzu', 'Iroha', 'Yuzuki'],
  ミントキャンバス: ['アイ', 'カナ', 'セナ', 'ミオ', 'リリ', 'ネネ', 'ユウ'],
  'Prism Arcade': ['Coco', 'Nana', 'Ema', 'Mei', 'Saki', 'Towa', 'Uta'],
  雨上がりロケット: ['七瀬しずく', '水野あおば', '朝比奈ひかり', '月島れん', '白石ことね', '桜庭まひる', '天音そら'],
  'Paper Moon Club': ['Haru', 'Natsu', 'Aki', 'Fuyu', 'Suzu', 'Koto', 'Mio'],
  放課後シグナル: ['みさき', 'ほのか', 'りお', 'さら', 'えな', 'もも', 'ういか'],
  'Neon Biscuit': ['Lila', 'Pia', 'Roro', 'Mimi', 'Juno', 'Toa', 'Yuna'],
};

const otherPerformers: PerformerInput[] = Object.entries(OTHER_GROUPS)
  .flatMap(([group, names]) => names.map((name) => ({name, group})))
  .map((profile, index) => ({
    ...profile,
    color: (PERFORMER_COLORS[(index * 3) % PERFORMER_COLORS.length] ?? PERFORMER_COLORS[0]).hex,
    archived: false,
  }));

export const PERFORMER_PROFILES = [...FREQUENT_PERFORMERS, ...otherPerformers];
export const CATEGORY_NAMES = ['Live', 'Event', 'Online'];
export const MEMOS = ['Birthday show', 'New costume', 'Signed', '遠征', 'Front row', 'ワンマン', 'Tour final'];
