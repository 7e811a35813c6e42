import { screen } from '@testing-library/react-native';
import { XMLParser } from 'fast-xml-parser';

import { networkApi } from '../networkGuard';
import {
  addSize,
  editRevisionCopy,
  enterBodice,
  enterGradedBodice,
  setSeamAllowance,
} from './bodiceSteps';
import { listDrawnLines, measureCanvas } from '../ui/canvasActions';
import { renderApp } from '../ui/renderApp';
import { fillFields, openTab, pressButton, runAudit, waitForSharedFile } from '../ui/userActions';

describe('the acceptance checks of the specification', () => {
  it('1: starts with an empty style list and a New style button', async () => {
    await renderApp();

    expect(screen.getByText('No styles yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New style' })).toBeEnabled();
  });

  it('2: shows a triangle as closed, with a base perimeter of 860.6 mm', async () => {
    await renderApp();
    await enterBodice();
    expect(screen.getByHintText('3 points · Cut 1 · Closed')).toBeOnTheScreen();

    await addSize('M', 0);

    expect(await screen.findByText('860.6')).toBeOnTheScreen();
  });

  it('3: nests three sizes in three colors, with B of L at (205, 0) and M thickest', async () => {
    await renderApp();
    await enterGradedBodice();

    await openTab('Nest');
    await measureCanvas('Nest drawing');

    const [small, large, medium] = listDrawnLines('sew');
    expect(large.pathData).toBe('M0 0 L205 0 L200 300 Z');
    expect(new Set([small.color, medium.color, large.color]).size).toBe(3);
    expect(medium.pathData).toBe('M0 0 L200 0 L200 300 Z');
    expect(medium.strokeWidth).toBeGreaterThan(Math.max(small.strokeWidth, large.strokeWidth));
  });

  it('4: shows each perimeter with its difference from the base', async () => {
    await renderApp();
    await enterGradedBodice();

    expect(await screen.findByLabelText('Front, S: 855.6 (−5.0)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Front, M: 860.6 (base)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Front, L: 865.6 (+5.0)')).toBeOnTheScreen();
  });

  it('5: fails the audit on a missing rule, lists the point and disables export', async () => {
    await renderApp();
    await enterGradedBodice();
    await openTab('Rules');
    await pressButton('Front · C');
    await pressButton('Remove rule');
    await pressButton('Remove');

    await runAudit();

    expect(screen.getByLabelText('Every point has a grade vector: Fail')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Front · C' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export SVG' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  it('6: fails the audit on a duplicate step', async () => {
    await renderApp();
    await enterGradedBodice();
    await pressButton('Size S');
    await fillFields({ Step: 1 });
    await pressButton('Save');

    await runAudit();

    expect(screen.getByLabelText('Size steps are unique: Fail')).toBeOnTheScreen();
  });

  it('7: fails the audit without a seam allowance, and passes with 10 mm', async () => {
    await renderApp();
    await enterGradedBodice();

    await setSeamAllowance('');
    await runAudit();
    expect(screen.getByLabelText('Seam allowances are recorded: Fail')).toBeOnTheScreen();

    await setSeamAllowance('10');
    await runAudit();
    expect(screen.getByText('All 5 checks pass')).toBeOnTheScreen();
  });

  it('8: shares Bodice-rules.csv with a header row and three data rows', async () => {
    const { files } = await renderApp();
    await enterGradedBodice();
    await runAudit();

    await pressButton('Export CSV');

    expect(await waitForSharedFile(files)).toMatchObject({
      name: 'Bodice-rules.csv',
      content:
        'piece,point,order,x_mm,y_mm,rule_name,dx_per_step_mm,dy_per_step_mm,rationale\r\n' +
        'Front,A,1,0,0,Rule A,0,0,\r\nFront,B,2,200,0,Rule B,5,0,\r\nFront,C,3,200,300,Rule C,0,0,\r\n',
    });
  });

  it('9: shares an SVG in mm with three size groups of closed paths', async () => {
    const { files } = await renderApp();
    await enterGradedBodice();
    await runAudit();

    await pressButton('Export SVG');

    const { name, content } = await waitForSharedFile(files);
    const { svg } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
      content,
    );
    expect(name).toBe('Bodice-nest.svg');
    expect(svg).toMatchObject({ width: '225mm', height: '320mm', viewBox: '-10 -10 225 320' });
    expect(svg.g.map((group) => [group.id, group.path.d])).toEqual([
      ['S', 'M0 0 L195 0 L200 300 Z'],
      ['L', 'M0 0 L205 0 L200 300 Z'],
      ['M', 'M0 0 L200 0 L200 300 Z'],
    ]);
  });

  it('10: leaves the original unchanged when a point of its revision is edited', async () => {
    await renderApp();
    await enterBodice();

    await editRevisionCopy();

    expect(screen.getByRole('button', { name: 'Bodice Rev 2' })).toBeOnTheScreen();
    await pressButton('Bodice Rev 1');
    await pressButton('Front');
    expect(screen.getByHintText('x 200, y 0')).toHaveAccessibleName('Edit B');
  });

  it('11: calls no network API in any of these flows', async () => {
    const { files } = await renderApp();
    await enterGradedBodice();
    await openTab('Nest');
    await measureCanvas('Nest drawing');
    await runAudit();
    await pressButton('Export CSV');
    await pressButton('Export SVG');
    await editRevisionCopy();

    expect(files.sharedFiles).toHaveLength(2);
    expect(networkApi).not.toHaveBeenCalled();
  });
});
