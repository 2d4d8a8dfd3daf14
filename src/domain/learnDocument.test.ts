import { parseDocument } from './learnDocument';

const createSource = (info, row) => `# Page\n\`\`\`${info}\n${row}\n\`\`\`\n`;

describe('parseDocument', () => {
  it.each(['\n', '\r\n'])('splits pages, sections and blocks at line ending %j', (lineEnding) => {
    const lines = ['# One', 'Intro', '## Part', '```cards', '12o | Rey', '```', 'After', '# Two'];
    expect(parseDocument(lines.join(lineEnding))).toEqual([
      {
        title: 'One',
        sections: [
          { title: null, blocks: [{ kind: 'markdown', text: 'Intro' }] },
          {
            title: 'Part',
            blocks: [
              { kind: 'cards', items: [{ card: { rank: 12, suit: 'oros' }, label: 'Rey' }] },
              { kind: 'markdown', text: 'After' },
            ],
          },
        ],
      },
      { title: 'Two', sections: [{ title: null, blocks: [] }] },
    ]);
  });

  it.each([
    ['photo', '12o', 'unknown illustration kind "photo"'],
    ['cards', '8o', 'received "8o"'],
    ['cards', '12x', 'received "12x"'],
    ['hands', '12o 12c', 'hand must have 4 cards'],
    ['hands', '1o 1c 1e 1b | | grand', 'received "grand"'],
    ['signals', 'sneeze', 'received "sneeze"'],
  ])('rejects the %s row "%s"', (info, row, expectedMessage) => {
    expect(() => parseDocument(createSource(info, row))).toThrow(expectedMessage);
  });
});
