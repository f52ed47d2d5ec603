<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{tint}"/>
  <first>
    <circle if-title="yogurt" r="112" fill="#fffaf0"/>
    <circle r="112" fill="{sauce #b9691f 45}"/>
  </first>
  <ring shape="ravioli" colour="#f7d888" radius="76" count="6" angle="20" scale=".95"/>
  <scatter shape="ravioli" colour="#f7d888" count="1" scale=".95" area="circle 0 0 4"/>
  <include part="garnish"/>
  <include part="props" transform="scale(-1 1)"/>
</g>
