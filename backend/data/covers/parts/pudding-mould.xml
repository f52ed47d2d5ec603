<!-- A turned-out pudding. Colour: main. -->
<g>
  <path d="M-64 -44L-86 34A86 50 0 0 0 86 34L64 -44z" fill="{main -5}"/>
  <path d="M-52 -6L-62 46" stroke="{main +45}" stroke-width="7"/>
  <ellipse cy="-44" rx="64" ry="36" fill="{main +18}"/>
</g>
