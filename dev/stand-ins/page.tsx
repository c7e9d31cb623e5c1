/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

const STYLE = `
body { margin: 0 auto; max-width: 760px; padding: 16px; background: #000; color: #fff; font: 15px/1.5 'Noto Sans', sans-serif }
section { margin: 16px 0; padding: 4px 16px 16px; border-radius: 12px; background: #1c1c1c }
table { width: 100%; border-collapse: collapse }
td { padding: 6px 8px 6px 0; border-top: 1px solid #363636; white-space: pre-line }
a, code { color: #62c268 }
button { margin: 2px; padding: 10px 18px; border: 0; border-radius: 99px; background: #62c268; color: #06210a; font: inherit; cursor: pointer }
button + button { background: #363636; color: #fff }`;

export const htmlPage = (title: string, content: ReactNode) =>
  `<!doctype html>${renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>{title}</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <h1>{title}</h1>
        {content}
      </body>
    </html>,
  )}`;

export function Table({ title, rows }: { title: string; rows: ReactNode[][] }) {
  return (
    <section>
      <h2>{title}</h2>
      {rows.length === 0 && <p>Nothing yet.</p>}
      <table>
        <tbody>
          {rows.map((cells, row) => (
            <tr key={row}>
              {cells.map((cell, column) => (
                <td key={column}>{cell}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}
