<g>
  <g fill="#2b2118" fill-opacity=".05">
    <rect x="-156" y="-122" width="322" height="262" rx="32"/>
    <rect x="-152" y="-118" width="313" height="253" rx="28"/>
    <rect x="-149" y="-115" width="306" height="246" rx="25"/>
  </g>
</g>
