import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {AdminPageButton} from '../../admin/AdminPageButton';

export function EmptyRecipes() {
  return (
    <EmptyState
      picture={<Illustration name="bagel-plain" size={128} />}
      title="Add a recipe to start mixing"
      message="Every batch is scaled from a recipe. A manager adds them in Admin.">
      <AdminPageButton label="Open Recipes" page="recipes" />
    </EmptyState>
  );
}
