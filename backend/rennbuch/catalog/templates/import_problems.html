<p class="alert error" role="alert">
  {{ t("catalog.imports.rejected", count=report.problem_count | number) }}
  {{ t("catalog.imports.problems_shown", shown=report.problems | length) if report.problems | length < report.problem_count }}
</p>
<div class="table-card">
  <table class="stacked">
    <thead>
      <tr>
        <th class="numeric">{{ t("catalog.imports.row") }}</th>
        <th>{{ t("catalog.imports.column") }}</th>
        <th>{{ t("catalog.imports.value") }}</th>
        <th>{{ t("catalog.imports.problem") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for problem in report.problems %}
      <tr>
        <td class="numeric" data-label="{{ t("catalog.imports.row") }}">{{ problem.row_number or "" }}</td>
        <td data-label="{{ t("catalog.imports.column") }}">{{ problem.column or "" }}</td>
        <td data-label="{{ t("catalog.imports.value") }}">{{ problem.value or "" }}</td>
        <td>{{ problem.describe(locale) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
<div class="actions"><a class="button primary" href="/back-office/parts/imports">{{ t("catalog.imports.upload_again") }}</a></div>
